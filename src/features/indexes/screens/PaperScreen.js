import { PaperDetails } from '../components/PaperDetails';

export function PaperScreen({ route }) {
  return <PaperDetails paperId={route.params.paperId} />;
}
