import { useState } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { SourceFooter, SourceLine } from '../../../components/SourceLine';
import { useFormatter } from '../../../hooks/useFormatter';
import { listSourceParts } from '../termFormatting';

/** The source line of a term. Pressing it says how far the entry can be relied on. */
export function TermSourceFooter({ term }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const [isOpen, setIsOpen] = useState(false);
  const parts = listSourceParts(formatter, term);
  const closeDialog = () => setIsOpen(false);
  return (
    <>
      <SourceFooter parts={parts} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog
          title={t('dictionary.source.title')}
          icon="information-circle-outline"
          onClose={closeDialog}
          actions={<Button label={t('common.done')} onPress={closeDialog} />}
        >
          <AppText>
            {t(term.definition ? 'dictionary.source.glossary' : 'dictionary.source.legislation')}
          </AppText>
          <AppText>{t('dictionary.source.generated')}</AppText>
          <SourceLine parts={parts} />
        </Dialog>
      )}
    </>
  );
}
