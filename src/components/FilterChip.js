import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Chip } from './Chip';
import { OptionDialog } from './OptionDialog';

/** A chip that opens a choice. While the first option, the default, is chosen it shows `label`. */
export function FilterChip({ label, title = label, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const chosenOption = options.slice(1).find((option) => option.value === value);

  function openOptions() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Chip
        label={chosenOption?.label ?? label}
        trailingIcon="chevron-down"
        isSelected={Boolean(chosenOption)}
        onPress={openOptions}
      />
      {isOpen && (
        <OptionDialog
          title={title}
          icon="filter-outline"
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
