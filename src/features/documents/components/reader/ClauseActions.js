import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Button, ButtonRow } from '../../../../components/Button';
import { Icon } from '../../../../components/Icon';
import { Touchable } from '../../../../components/Touchable';
import { colors, spacing } from '../../../../constants/theme';
import { useCopyText } from '../../../../hooks/useCopyText';
import { useFormatter } from '../../../../hooks/useFormatter';
import { formatCitation } from '../../../../utils/citations';

const ACTION_ICONS = {
  bookmark: 'bookmark-outline',
  note: 'create-outline',
  cite: 'copy-outline',
  terms: 'book-outline',
};

function DockedAction({ name, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable aria-label={t(`documents.actions.${name}`)} onPress={onPress} style={styles.dockedAction}>
      <Icon name={ACTION_ICONS[name]} color={colors.accent} />
      <AppText variant="small" color={colors.accent} numberOfLines={1}>
        {t(`documents.shortActions.${name}`)}
      </AppText>
    </Touchable>
  );
}

/**
 * What can be done with the selected passage. In a narrow pane a clause is often taller than the screen,
 * so there the actions are a bar, `isDocked` below the text.
 */
export function ClauseActions({ version, passage, isDocked = false, onOpenDialog }) {
  const formatter = useFormatter();
  const copyText = useCopyText();
  const names = Object.keys(ACTION_ICONS);
  const runAction = (name) =>
    name === 'cite' ? copyText(formatCitation(formatter, { ...version, ...passage })) : onOpenDialog(name);
  if (isDocked) {
    return (
      <View style={styles.dock}>
        {names.map((name) => (
          <DockedAction key={name} name={name} onPress={() => runAction(name)} />
        ))}
      </View>
    );
  }
  return (
    <ButtonRow style={styles.buttons}>
      {names.map((name) => (
        <Button
          key={name}
          variant={name === 'bookmark' ? 'primary' : 'outlined'}
          icon={ACTION_ICONS[name]}
          label={formatter.t(`documents.actions.${name}`)}
          onPress={() => runAction(name)}
        />
      ))}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingVertical: spacing.sm },
  dock: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.accentBorder,
    backgroundColor: colors.surface,
  },
  dockedAction: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
