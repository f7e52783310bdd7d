import Pdf from 'react-native-pdf';

const FIT_WIDTH = 0;

// uri is a file:// address from documentFiles. Given a remote one, the library would download
// the plaintext into its own cache and never remove it.
export function PdfView({ uri, onError, style }) {
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      onError={onError}
      style={style}
    />
  );
}
