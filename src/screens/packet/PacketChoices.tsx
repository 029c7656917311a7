import { useAtomValue } from 'jotai/react';
import type { ReactElement } from 'react';

import { CardList } from '../../components/CardList';
import { Checkbox } from '../../components/Checkbox';
import { useFormatter } from '../../components/hooks/useFormatter';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { ToggleRow } from '../../components/ToggleRow';
import { listEvidenceAttachments } from '../../domain/evidence/evidenceAttachments';
import { joinDetails } from '../../domain/format/joinDetails';
import { getPacketOptions } from '../../domain/packet/packetOptions';
import { type PacketOptions, packetSectionSchema } from '../../domain/records/claim';
import type { TimelineEvent } from '../../domain/records/timelineEvent';
import { describeEvent } from '../../domain/timeline/describeEvent';
import { sortEvents } from '../../domain/timeline/sortEvents';
import { savePacketOptions } from '../../state/packet/savePacketOptions';
import type { ClaimBundle } from '../../state/records/reconciliationAtoms';
import { claimEvidenceAtom } from '../../state/records/recordAtoms';
import { AttachmentRow } from '../attachments/AttachmentRow';
import { useCommandContext } from '../common/useCommandContext';
import { useCommandFeedback } from '../common/useCommandFeedback';
import { PACKET_SECTION_TEXTS } from './packetSections';

function setMembership<Value>(values: readonly Value[], value: Value, isMember: boolean): Value[] {
  const otherValues = values.filter((otherValue) => otherValue !== value);
  return isMember ? [...otherValues, value] : otherValues;
}

/** The sections, events and exhibits of the packet. Each change is saved at once. */
export function PacketChoices({
  bundle: { claim, policy, events },
}: {
  bundle: ClaimBundle;
}): ReactElement {
  const context = useCommandContext();
  const feedback = useCommandFeedback();
  const formatter = useFormatter();
  const attachments = listEvidenceAttachments(useAtomValue(claimEvidenceAtom(claim.id)));
  const { sections, excludedEventIds, excludedAttachmentUris } = getPacketOptions(claim);
  const isPaymentExcluded = events.some(
    ({ id, type }) => type === 'payment' && excludedEventIds.includes(id),
  );

  function saveChanges(changes: Partial<PacketOptions>): void {
    const result = savePacketOptions(context, claim.id, changes);
    if (!result.ok) feedback.reportFailure(result);
  }

  function renderEvent(event: TimelineEvent): ReactElement {
    const { title, date, details, body, amountCents } = describeEvent(event, formatter);
    const amountText =
      amountCents === undefined ? undefined : formatter.formatMoney(amountCents, policy.currency);
    const detailsText = joinDetails(formatter.formatDate(date), amountText, details);
    return (
      <ToggleRow
        key={event.id}
        role="checkbox"
        label={title}
        description={body === undefined ? detailsText : `${detailsText}\n${body}`}
        isChecked={!excludedEventIds.includes(event.id)}
        onChange={(isChecked) =>
          saveChanges({ excludedEventIds: setMembership(excludedEventIds, event.id, !isChecked) })
        }
      />
    );
  }

  return (
    <>
      <SectionHeader title="Sections" />
      <CardList>
        {packetSectionSchema.options.map((section) => (
          <ToggleRow
            key={section}
            role="switch"
            {...PACKET_SECTION_TEXTS[section]}
            isChecked={sections.includes(section)}
            onChange={(isChecked) =>
              saveChanges({ sections: setMembership(sections, section, isChecked) })
            }
          />
        ))}
      </CardList>

      {sections.includes('timeline') && events.length > 0 && (
        <>
          <SectionHeader title="Events to include" />
          <CardList>{sortEvents(events).map(renderEvent)}</CardList>
          {isPaymentExcluded && (
            <Notice message="A payment that you leave out still counts in the amount paid." />
          )}
        </>
      )}

      {sections.includes('images') && attachments.length > 0 && (
        <>
          <SectionHeader title="Exhibits to include" />
          <CardList>
            {attachments.map((attachment) => (
              <AttachmentRow
                key={attachment.uri}
                attachment={attachment}
                detail={attachment.evidenceTitle}
                action={
                  <Checkbox
                    label={`Include ${attachment.name} of ${attachment.evidenceTitle}`}
                    isChecked={!excludedAttachmentUris.includes(attachment.uri)}
                    onChange={(isChecked) =>
                      saveChanges({
                        excludedAttachmentUris: setMembership(
                          excludedAttachmentUris,
                          attachment.uri,
                          !isChecked,
                        ),
                      })
                    }
                  />
                }
              />
            ))}
          </CardList>
        </>
      )}
    </>
  );
}
