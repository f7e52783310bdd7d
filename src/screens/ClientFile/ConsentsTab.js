import Info from 'lucide-react-native/icons/info';

import { Banner } from '../../components/Banner';
import { ConsentRow } from '../../components/ConsentRow';
import { ListCard } from '../../components/ListCard';
import { Text } from '../../components/Text';
import { CONSENT_KINDS, hasValidConsent } from '../../utils/consents';

const MISSING_CONSENT_EFFECTS = {
  recording: 'Sessions can’t be recorded, but you can type your notes.',
  aiProcessing: 'Summaries can’t be drafted, but you can write them yourself.',
};

export function ConsentsTab({ clientFile: { consents }, now }) {
  const effects = Object.entries(MISSING_CONSENT_EFFECTS)
    .filter(([kind]) => !hasValidConsent(consents, kind, now))
    .map(([, effect]) => effect);
  return (
    <>
      <ListCard>
        {CONSENT_KINDS.map(kind => (
          <ConsentRow key={kind} kind={kind} consents={consents} now={now} />
        ))}
      </ListCard>
      {effects.length > 0 && <Banner icon={Info} tone="primary" message={effects.join(' ')} />}
      <Text variant="secondary" isCentered>
        Consents are changed in the Stillnote web app.
      </Text>
    </>
  );
}
