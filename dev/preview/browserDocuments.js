import axios from 'axios';
import { View } from 'react-native';

export async function downloadToBlob({ url, headers }) {
  const response = await axios.get(url, { headers, responseType: 'blob' });
  return URL.createObjectURL(response.data);
}

export function BrowserPdfView({ uri, style }) {
  return (
    <View style={style}>
      <iframe title="PDF document" src={`${uri}#toolbar=0&view=FitH`} className="pdf-view" />
    </View>
  );
}
