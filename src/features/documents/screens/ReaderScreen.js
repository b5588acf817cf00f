import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { DetailQueryView } from '../../../components/DetailScreen';
import { useTrackUsage } from '../../../hooks/useTrackUsage';
import { addRecentItem } from '../../../store/historySlice';
import { PdfOnlyReader } from '../components/reader/PdfOnlyReader';
import { TextReader } from '../components/reader/TextReader';
import { useReaderContent } from '../hooks/useReaderContent';

export function ReaderScreen({ route: { params } }) {
  const { versionId } = params;
  const dispatch = useDispatch();
  const trackUsage = useTrackUsage();
  const { query, content } = useReaderContent(versionId);

  useEffect(() => {
    dispatch(addRecentItem({ listName: 'versionIds', item: versionId }));
    trackUsage({ name: 'document_opened' });
  }, [dispatch, trackUsage, versionId]);

  return (
    <DetailQueryView query={query}>
      {() => {
        const Reader = content.passages.length > 0 ? TextReader : PdfOnlyReader;
        return <Reader {...content} params={params} />;
      }}
    </DetailQueryView>
  );
}
