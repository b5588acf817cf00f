import { useEffect, useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { useAction } from '../../../hooks/useAction';
import { inspectPdfFile } from '../inspectPdfFile';

/**
 * Holds the PDF chosen in the system picker, or the `error` that it was refused with. A refusal keeps the
 * previous file. The picker's temporary copy is deleted once it is refused, replaced or no longer shown.
 */
export function usePickedPdf() {
  const { filePicker, fileStore } = useServices();
  const [file, setFile] = useState(null);
  const [error, setError] = useState(null);

  useEffect(() => {
    if (!file) return undefined;
    // The system clears its cache of any copy that cannot be deleted now.
    return () => void Promise.allSettled([filePicker.releaseFile(file.uri)]);
  }, [file, filePicker]);

  const [pickFile, isPicking] = useAction(async () => {
    const pickedFile = await filePicker.pickFile('application/pdf');
    if (!pickedFile) return;
    try {
      setFile(await inspectPdfFile(fileStore, pickedFile));
      setError(null);
    } catch (inspectionError) {
      setError(inspectionError);
      await filePicker.releaseFile(pickedFile.uri);
    }
  });

  return { file, error, isPicking, pickFile, clearFile: () => setFile(null) };
}
