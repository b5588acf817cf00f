import { useState } from 'react';
import { AppText } from '../../src/components/AppText';
import { Section } from '../../src/components/Section';
import { SegmentedControl } from '../../src/components/SegmentedControl';
import { colors } from '../../src/constants/theme';
import { useServices } from '../../src/contexts/ServicesContext';
import { useFormatter } from '../../src/hooks/useFormatter';
import { configureFake, FAKE_MODES, getFakeMode } from './fakeSourceFetcher';

// Not in src/locales, which a release includes.
const TEXTS = {
  title: { en: 'Development: simulated reply', zhHant: '開發用：模擬回應', zhHans: '开发用：模拟响应' },
  hint: {
    en: 'This build contacts no publisher. Newer data is invented, and its source is then labelled as sample data.',
    zhHant: '此版本不會連接發布機構。「較新數據」屬虛構，其來源隨後會標示為示例數據。',
    zhHans: '此版本不会连接发布机构。“较新数据”为虚构，其来源随后会标示为示例数据。',
  },
  nothing: { en: 'No change', zhHant: '沒有變動', zhHans: '没有变动' },
  newer: { en: 'Newer data', zhHant: '較新數據', zhHans: '较新数据' },
  slow: { en: 'Slow', zhHant: '緩慢', zhHans: '缓慢' },
  fail: { en: 'Failure', zhHant: '失敗', zhHans: '失败' },
};

/** Chooses the fake SourceFetcher's reply. The Sources screen shows it in development builds. */
export function SourceFetcherControl() {
  const { localize } = useFormatter();
  const { database } = useServices();
  const [mode, setMode] = useState(getFakeMode);

  function selectMode(selectedMode) {
    configureFake(selectedMode, database);
    setMode(selectedMode);
  }

  const options = FAKE_MODES.map((value) => ({ value, label: localize(TEXTS[value]) }));
  return (
    <Section title={localize(TEXTS.title)}>
      <SegmentedControl options={options} value={mode} onChange={selectMode} />
      <AppText variant="caption" color={colors.textMuted}>
        {localize(TEXTS.hint)}
      </AppText>
    </Section>
  );
}
