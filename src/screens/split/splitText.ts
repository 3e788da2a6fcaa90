import Big from 'big.js';
import type { TFunction } from 'i18next';
import { sumAmounts } from '../../domain/split';
import { listBillLines, listPersonItems, type BreakdownLine } from '../../domain/splitBreakdown';
import { getOutstandingAmount } from '../../domain/splitPayments';
import { truncateText } from '../../domain/text';
import type { Formatter } from '../../i18n/createFormatter';
import type { SplitBill, SplitItem, SplitPerson, SplitRecord } from '../../types/split';

export interface LabelledPerson extends SplitPerson {
  /** The name, or else "Me" or "Person 2". A name that two people share is followed by the ordinal. */
  label: string;
  /** The shortest start of the name that nobody else has, or the ordinal where that fails. */
  initials: string;
}

export function getDefaultName({ ordinal }: SplitPerson, t: TFunction): string {
  return ordinal === 1 ? t('split.me') : t('split.person', { number: ordinal });
}

function getInitials(name: string, otherNames: string[], ordinal: number): string {
  const prefixes = [truncateText(name, 1).toUpperCase(), truncateText(name, 2)];
  const isUnique = (prefix: string): boolean =>
    !otherNames.some(otherName => otherName.toLowerCase().startsWith(prefix.toLowerCase()));
  return prefixes.find(isUnique) ?? `${prefixes[0]}${ordinal}`;
}

export function labelPeople(people: SplitPerson[], t: TFunction): LabelledPerson[] {
  const getName = (person: SplitPerson): string => person.name || getDefaultName(person, t);
  const namedPeople = people.filter(person => person.name !== '' || person.ordinal === 1);
  return people.map(person => {
    const name = getName(person);
    const otherNames = namedPeople.filter(other => other !== person).map(getName);
    return {
      ...person,
      label: otherNames.includes(name) ? `${name} (${person.ordinal})` : name,
      initials: namedPeople.includes(person)
        ? getInitials(name, otherNames, person.ordinal)
        : String(person.ordinal),
    };
  });
}

export function getItemLabel(name: string, itemIndex: number, t: TFunction): string {
  return name || t('split.item', { number: itemIndex + 1 });
}

/** "Sate ayam", or "Sate ayam (1/2)" for one person's part of an item that two had. */
function getPortionLabel(bill: SplitBill, item: SplitItem, t: TFunction): string {
  const label = getItemLabel(item.name, bill.items.indexOf(item), t);
  return item.personIds.length > 1 ? `${label} (1/${item.personIds.length})` : label;
}

export function getLineLabel(
  bill: SplitBill,
  line: BreakdownLine,
  { formatDecimal }: Formatter,
  t: TFunction,
): string {
  if (line.kind === 'item') {
    return getPortionLabel(bill, line.item, t);
  }
  const label = t(`split.lines.${line.kind}`);
  if (line.kind === 'service' || line.kind === 'tax') {
    const percent = line.kind === 'service' ? bill.servicePct : bill.taxPct;
    return `${label} ${formatDecimal(Big(percent).toFixed())}%`;
  }
  return label;
}

/** Writes a split for a chat: plain text with no columns, which a proportional font would misalign. */
export function formatSplitMessage(split: SplitRecord, formatter: Formatter, t: TFunction): string {
  const { formatMoney } = formatter;
  const people = labelPeople(split.people, t);

  const headingLines = [
    split.title || t('split.untitled'),
    t(`split.message.${split.mode}`, { personCount: people.length }),
  ];
  const shareLines = split.shares.flatMap((share, index) => {
    const outstandingAmount = getOutstandingAmount(share);
    const status =
      outstandingAmount === 0
        ? t('split.message.paid')
        : t('split.outstanding', { amount: formatMoney(outstandingAmount) });
    const statusSuffix = index > 0 && share.paidAmount > 0 ? ` (${status})` : '';
    const shareLine = `• ${people[index]?.label}: ${formatMoney(share.amount)}${statusSuffix}`;
    const portions = listPersonItems(split, share.personId).map(item =>
      getPortionLabel(split, item, t),
    );
    return portions.length > 0 ? [shareLine, `   ${portions.join(', ')}`] : [shareLine];
  });
  const billLines = listBillLines(split).map(
    line => `${getLineLabel(split, line, formatter, t)}: ${formatMoney(line.amount)}`,
  );
  const totalLine = `${t('split.total')}: ${formatMoney(sumAmounts(split.shares))}`;
  const totalLines = billLines.length > 1 ? [...billLines, totalLine] : [totalLine];

  return [headingLines, shareLines, totalLines].map(lines => lines.join('\n')).join('\n\n');
}
