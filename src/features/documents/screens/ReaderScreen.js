import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { DetailQueryView } from '../../../components/DetailScreen';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useTrackUsage } from '../../../hooks/useTrackUsage';
import { addRecentItem } from '../../../store/historySlice';
import { PdfOnlyReader } from '../components/reader/PdfOnlyReader';
import { TextReader } from '../components/reader/TextReader';
import { getReaderContent } from '../reader/readerRepository';

export function ReaderScreen({ route: { params } }) {
  const { versionId } = params;
  const dispatch = useDispatch();
  const trackUsage = useTrackUsage();
  const contentQuery = useDatabaseQuery(getReaderContent, [versionId]);

  useEffect(() => {
    dispatch(addRecentItem({ listName: 'versionIds', item: versionId }));
    trackUsage({ name: 'document_opened' });
  }, [dispatch, trackUsage, versionId]);

  return (
    <DetailQueryView query={contentQuery}>
      {(content) => {
        const Reader = content.passages.length > 0 ? TextReader : PdfOnlyReader;
        return <Reader {...content} params={params} />;
      }}
    </DetailQueryView>
  );
}
