import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileClock from 'lucide-react-native/icons/file-clock';
import PenLine from 'lucide-react-native/icons/pen-line';
import Quote from 'lucide-react-native/icons/quote';

import { Banner } from '../../components/Banner';
import { Text } from '../../components/Text';
import { getFirstName } from '../../utils/names';
import { formatCount } from '../../utils/plural';
import { SECTIONS } from '../../utils/sections';
import { getDraftedSentences, getFlaggedSentences } from './generation';

function describeManualReason(manualReason, client) {
  return manualReason === 'ai_consent_required'
    ? `${getFirstName(client.fullName)} has no current consent to AI drafting, so this summary is yours to write.`
    : 'There’s too little to draft from, so this summary is yours to write.';
}

function describeRemovedSentences(count) {
  return count === 1
    ? '1 sentence was removed because its quotation isn’t in the transcript.'
    : `${count} sentences were removed because their quotations aren’t in the transcript.`;
}

/** What the counsellor should know before reading the sections. */
export function DraftNotices({ note, draft, onRetry }) {
  const { generation, sections, appointment } = note;
  const flagCount = SECTIONS.flatMap(({ key }) =>
    getFlaggedSentences(getDraftedSentences(generation, key), sections[key]),
  ).length;

  return (
    <>
      {!draft.isOnline && (
        <Banner
          icon={CloudOff}
          message="You’re offline. Your writing is saved on this phone. Approving needs a connection."
        />
      )}
      {draft.errorCode && draft.isOnline && (
        <Banner
          icon={FileClock}
          message="The new draft didn’t come back. Nothing has changed."
          actionLabel="Retry"
          onAction={onRetry}
        />
      )}
      {draft.manualReason && !generation && (
        <Banner
          tone="primary"
          icon={PenLine}
          message={describeManualReason(draft.manualReason, appointment.client)}
        />
      )}
      {draft.manualReason === 'ai_consent_required' && generation && (
        <Banner
          tone="primary"
          icon={PenLine}
          message="Consent to AI drafting has ended, so this draft can be edited but not regenerated."
        />
      )}
      {generation?.removedSentenceCount > 0 && (
        <Banner icon={Quote} message={describeRemovedSentences(generation.removedSentenceCount)} />
      )}
      {generation && (
        <Text variant="secondary">
          Tap any section to edit it.
          {flagCount > 0 && (
            <Text variant="label" color="warning">
              {` ${formatCount(flagCount, 'sentence')} to check.`}
            </Text>
          )}
        </Text>
      )}
    </>
  );
}
