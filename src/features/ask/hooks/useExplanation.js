import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';
import { EXPLANATION_TIMEOUT_MS, explainPassages } from '../explanation';

/**
 * Asks the on-device model once, on mount. The `status` is checking, unavailable, generating, ready,
 * cancelled, timedOut, uncited or failed. The first outcome stands, so a late reply changes nothing.
 */
export function useExplanation(passages, question) {
  const { localModel } = useServices();
  const { language } = useTranslation().i18n;
  const [request] = useState({ passages, question, language });
  const [isGenerating, setIsGenerating] = useState(false);
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    const finishRequest = (newOutcome) => setOutcome((firstOutcome) => firstOutcome ?? newOutcome);
    const timer = setTimeout(() => finishRequest({ status: 'timedOut' }), EXPLANATION_TIMEOUT_MS);

    async function requestExplanation() {
      if (!(await localModel.isAvailable())) return { status: 'unavailable' };
      setIsGenerating(true);
      const explanation = await explainPassages(localModel, request);
      return { status: explanation ? 'ready' : 'uncited', explanation };
    }

    requestExplanation()
      .catch(() => ({ status: 'failed' }))
      .then(finishRequest)
      .finally(() => clearTimeout(timer));
    return () => clearTimeout(timer);
  }, [localModel, request]);

  return {
    status: isGenerating ? 'generating' : 'checking',
    ...outcome,
    cancelExplanation: () => setOutcome({ status: 'cancelled' }),
  };
}
