import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useServices } from '../../../contexts/ServicesContext';
import { useShowSnackbar } from '../../../contexts/SnackbarContext';
import { loadVoices, selectVoices } from '../voiceSelection';

/** Returns the result of selectVoices, or undefined while it loads. */
function useVoices() {
  const { speechSynthesizer } = useServices();
  const { data, isError, refetch } = useQuery({
    queryKey: ['voices'],
    queryFn: () => loadVoices(speechSynthesizer),
    refetchOnMount: 'always',
  });

  // The user installs a missing voice in the system settings, and comes back.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && refetch());
    return () => subscription.remove();
  }, [refetch]);

  return isError ? selectVoices([]) : data;
}

/** Speaks one text at a time, and stops when the screen loses focus. */
export function useSpeech() {
  const { t } = useTranslation();
  const { speechSynthesizer } = useServices();
  const showSnackbar = useShowSnackbar();
  const voices = useVoices();
  const [utterance, setUtterance] = useState(null);

  useFocusEffect(useCallback(() => () => speechSynthesizer.stop(), [speechSynthesizer]));

  async function toggleSpeech(language, text) {
    const newUtterance = utterance?.language === language ? null : { language };
    setUtterance(newUtterance);
    try {
      await (newUtterance ? speechSynthesizer.speak(text, voices[language]) : speechSynthesizer.stop());
    } catch {
      showSnackbar(t('dictionary.speechFailed'));
    }
    setUtterance((current) => (current === newUtterance ? null : current));
  }

  return { voices, playingLanguage: utterance?.language, toggleSpeech };
}
