import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../components/AppText';
import { BrandMark } from '../components/BrandMark';
import { Button } from '../components/Button';
import { ProgressBar } from '../components/ProgressBar';
import { colors, spacing } from '../constants/theme';
import { getErrorMessage } from '../utils/AppError';

function StartupMessage({ title, message }) {
  return (
    <>
      <AppText variant="title" role="heading" color={colors.textOnDark} style={styles.text}>
        {title}
      </AppText>
      <AppText color={colors.railIcon} style={styles.text}>
        {message}
      </AppText>
    </>
  );
}

/** Continues the splash screen. `progress` is defined only while a content pack is being installed. */
export function StartupScreen({ progress, error, onRetry }) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.screen}>
      <StatusBar style="light" />
      <BrandMark height={96} />
      {progress !== undefined && (
        <>
          <StartupMessage title={t('common.appName')} message={t('common.startup.installing')} />
          <ProgressBar
            progress={progress}
            label={t('common.loading')}
            color={colors.accentLight}
            trackColor={colors.railActive}
            style={styles.progress}
          />
        </>
      )}
      {error && (
        <>
          <StartupMessage title={t('common.startup.failed')} message={getErrorMessage(t, error)} />
          <Button icon="refresh-outline" label={t('common.retry')} onPress={onRetry} />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
    backgroundColor: colors.rail,
  },
  text: { maxWidth: 360, textAlign: 'center' },
  progress: { width: 220, marginTop: spacing.sm },
});
