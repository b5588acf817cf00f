import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useExplanation } from '../hooks/useExplanation';
import { ExplanationCard } from './ExplanationCard';

function ExplanationAttempt({ passages, question, onOpenPassage, onRetry }) {
  const { t } = useTranslation();
  const { status, explanation, cancelExplanation } = useExplanation(passages, question);
  if (status === 'checking') return null;
  if (status === 'ready') return <ExplanationCard explanation={explanation} onOpenPassage={onOpenPassage} />;
  const message = t(`ask.explanation.status.${status}`);
  // The model decodes greedily, so a reply without citations would only repeat.
  if (status === 'unavailable' || status === 'uncited') return <Banner message={message} />;
  if (status === 'generating') {
    const cancelButton = <Button variant="link" label={t('common.cancel')} onPress={cancelExplanation} />;
    return <Banner tone="info" icon="sparkles-outline" message={message} action={cancelButton} />;
  }
  const retryButton = <Button variant="link" label={t('common.retry')} onPress={onRetry} />;
  return (
    <Banner tone={status === 'cancelled' ? 'neutral' : 'warning'} message={message} action={retryButton} />
  );
}

/** The on-device explanation, or why there is none. Other passages, another language or a retry start anew. */
export function ExplanationPanel(props) {
  const { language } = useTranslation().i18n;
  const [attemptCount, setAttemptCount] = useState(0);
  const attemptKey = [attemptCount, language, ...props.passages.map((passage) => passage.id)].join(' ');
  return <ExplanationAttempt key={attemptKey} {...props} onRetry={() => setAttemptCount(attemptCount + 1)} />;
}
