import type { ReactElement } from 'react';

import { Checkbox } from '../../components/Checkbox';
import { useFormatter } from '../../components/hooks/useFormatter';
import { ToggleRow } from '../../components/ToggleRow';
import { joinDetails } from '../../domain/format/joinDetails';
import type { PacketOptions, PacketSection } from '../../domain/records/claim';
import { describeEvent } from '../../domain/timeline/describeEvent';
import { AttachmentRow } from '../attachments/AttachmentRow';
import type { PacketChoice } from './listPacketChoices';

type PacketChoiceRowProps = {
  choice: PacketChoice;
  options: PacketOptions;
  currency: string;
  onChange: (changes: Partial<PacketOptions>) => void;
};

const SECTION_TEXTS: Record<PacketSection, { label: string; description: string }> = {
  summary: { label: 'Summary', description: 'Dates and the amounts in question' },
  lines: { label: 'Invoice lines', description: 'Their reasons and your questions' },
  math: { label: 'Math', description: 'Your policy terms and every step' },
  timeline: { label: 'Timeline', description: 'The events and notes chosen below' },
  evidence: { label: 'Evidence list', description: 'Your checklist, without its notes' },
  images: { label: 'Images and PDFs', description: 'Attachments, as numbered exhibits' },
};

function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export function PacketChoiceRow({
  choice,
  options: { sections, excludedEventIds, excludedAttachmentUris },
  currency,
  onChange,
}: PacketChoiceRowProps): ReactElement {
  const formatter = useFormatter();

  if (choice.kind === 'section') {
    return (
      <ToggleRow
        role="switch"
        {...SECTION_TEXTS[choice.key]}
        isChecked={sections.includes(choice.key)}
        onChange={() => onChange({ sections: toggleValue(sections, choice.key) })}
      />
    );
  }

  if (choice.kind === 'event') {
    const { title, date, details, body, amountCents } = describeEvent(choice.event, formatter);
    const amountText =
      amountCents === undefined ? undefined : formatter.formatMoney(amountCents, currency);
    const detailsText = joinDetails(formatter.formatDate(date), amountText, details);
    return (
      <ToggleRow
        role="checkbox"
        label={title}
        description={body === undefined ? detailsText : `${detailsText}\n${body}`}
        isChecked={!excludedEventIds.includes(choice.key)}
        onChange={() => onChange({ excludedEventIds: toggleValue(excludedEventIds, choice.key) })}
      />
    );
  }

  const { attachment } = choice;
  return (
    <AttachmentRow
      attachment={attachment}
      detail={attachment.evidenceTitle}
      action={
        <Checkbox
          label={`Include ${attachment.name} of ${attachment.evidenceTitle}`}
          isChecked={!excludedAttachmentUris.includes(choice.key)}
          onChange={() =>
            onChange({ excludedAttachmentUris: toggleValue(excludedAttachmentUris, choice.key) })
          }
        />
      }
    />
  );
}
