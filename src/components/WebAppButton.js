import ExternalLink from 'lucide-react-native/icons/external-link';

import { useServices } from '../context/ServicesContext';
import { Button } from './Button';

export function WebAppButton() {
  const { apiBaseUrl, links } = useServices();
  return (
    <Button
      label="Open the web app"
      icon={ExternalLink}
      variant="tonal"
      onPress={() => links.openUrl(`${apiBaseUrl}/app/`)}
    />
  );
}
