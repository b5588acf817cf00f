import { memo } from 'react';
import { Chip, ChipRow } from '../../../components/Chip';
import { useFormatter } from '../../../hooks/useFormatter';
import { DISCIPLINES } from '../disciplines';
import { formatDiscipline } from '../termFormatting';

/** The chosen discipline moves to the front, where it stays visible however it was chosen. */
export const DisciplineFilter = memo(function DisciplineFilter({ discipline, onChange }) {
  const formatter = useFormatter();
  const otherDisciplines = DISCIPLINES.filter((id) => id !== discipline);
  return (
    <ChipRow key={discipline}>
      <Chip label={formatter.t('common.all')} isSelected={!discipline} onPress={() => onChange(null)} />
      {discipline && (
        <Chip
          isSelected
          label={formatDiscipline(formatter, discipline)}
          trailingIcon="close"
          onPress={() => onChange(null)}
        />
      )}
      {otherDisciplines.map((id) => (
        <Chip key={id} label={formatDiscipline(formatter, id)} onPress={() => onChange(id)} />
      ))}
    </ChipRow>
  );
});
