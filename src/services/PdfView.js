import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../constants/theme';

const FIT_WIDTH = 0;

function LoadedPdfView({ uri, page = 1, onPageChange, onError }) {
  const Pdf = require('react-native-pdf').default;
  const pdfRef = useRef(null);
  // Android reloads the file whenever a prop changes, so later pages are set by command.
  const [initialPage] = useState(page);
  const visiblePageRef = useRef(page);

  useEffect(() => {
    if (page !== visiblePageRef.current) pdfRef.current.setPage(page);
  }, [page]);

  function handlePageChange(visiblePage, pageCount) {
    visiblePageRef.current = visiblePage;
    onPageChange?.(visiblePage, pageCount);
  }

  return (
    <Pdf
      ref={pdfRef}
      source={{ uri }}
      page={initialPage}
      fitPolicy={FIT_WIDTH}
      trustAllCerts={false}
      onLoadComplete={(pageCount) => handlePageChange(visiblePageRef.current, pageCount)}
      onPageChanged={handlePageChange}
      onError={(error) => onError?.(error)}
      style={styles.pdf}
    />
  );
}

/**
 * Fills its parent with the PDF at `uri`, scrolled to `page`. Calls `onPageChange(page, pageCount)` once
 * loaded and on scrolling, and `onError(error)` if the file is missing or needs a password.
 */
export function PdfView(props) {
  return <LoadedPdfView key={props.uri} {...props} />;
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: colors.border },
});
