import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '../../context/ServicesContext';
import { downloadDocument } from '../../store/documentThunks';

/** Downloads `document`, and keeps its file only while the calling component is mounted. */
export function useDocumentFile(document) {
  const dispatch = useDispatch();
  const { documentFiles } = useServices();
  const [file, setFile] = useState({ uri: null, hasFailed: false });

  useEffect(() => {
    const download = dispatch(downloadDocument(document));
    download.then(
      uri => setFile({ uri, hasFailed: false }),
      () => setFile({ uri: null, hasFailed: true }),
    );
    return () => {
      // A failed download left no file, and a failed removal is repeated at the next launch.
      download.then(uri => documentFiles.remove(uri)).catch(() => {});
    };
  }, [dispatch, documentFiles, document]);

  return file;
}
