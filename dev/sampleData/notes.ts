import { setNoteDeletedAt, setNotePinned, upsertNote } from '../../src/database/repositories/notes';
import { createItem } from '../../src/domain/checklist';
import { DAY_MS, MINUTE_MS } from '../../src/domain/localTime';
import { toMinorUnits } from '../../src/domain/money';
import type { SampleContext } from './SampleContext';

type BilingualText = [english: string, indonesian: string];

interface SampleNote {
  id: string;
  ageMs: number;
  title?: BilingualText;
  body?: BilingualText;
  items?: { text: BilingualText; price?: number; done?: boolean }[];
  isPinned?: boolean;
  isDeleted?: boolean;
}

const SAMPLE_NOTES: SampleNote[] = [
  {
    id: 'sample-groceries',
    ageMs: 89 * MINUTE_MS,
    isPinned: true,
    title: ['Weekly groceries', 'Belanja mingguan'],
    items: [
      { text: ['Rice, 5 kg', 'Beras 5 kg'], price: 74_500, done: true },
      { text: ['Eggs, 1 kg', 'Telur 1 kg'], price: 29_000 },
      { text: ['Cooking oil', 'Minyak goreng'], price: 36_500 },
      { text: ['Tempeh', 'Tempe'], price: 8_000, done: true },
      { text: ['Chilli and shallots', 'Cabai dan bawang merah'] },
      { text: ['Dish soap', 'Sabun cuci piring'] },
    ],
  },
  {
    id: 'sample-trip',
    ageMs: DAY_MS,
    title: ['Yogyakarta trip', 'Liburan ke Jogja'],
    body: [
      'Night train on Friday, seats 12A and 12B. Prambanan in the morning, then gudeg near the palace.\n\nThe guesthouse is in Prawirotaman. Check-in is from 14:00, and they can keep our bags before that.\n\nBring back bakpia for the office.',
      'Kereta malam hari Jumat, kursi 12A dan 12B. Pagi ke Prambanan, lalu makan gudeg dekat keraton.\n\nPenginapan di Prawirotaman. Check-in mulai 14.00, tas bisa dititipkan dulu.\n\nBeli bakpia buat orang kantor.',
    ],
  },
  {
    id: 'sample-motorbike',
    ageMs: 4 * DAY_MS,
    title: ['Motorbike service', 'Servis motor'],
    body: [
      'Oil changed at 18,400 km. Ask about the rear brake pads next time.',
      'Ganti oli di 18.400 km. Servis berikutnya tanyakan kampas rem belakang.',
    ],
  },
  {
    id: 'sample-gifts',
    ageMs: 9 * DAY_MS,
    title: ['Gift ideas for Mum', 'Ide kado buat Ibu'],
    body: ['Batik scarf, a good kitchen knife', 'Selendang batik, pisau dapur yang bagus'],
  },
  {
    id: 'sample-licence',
    ageMs: 16 * DAY_MS,
    title: ['Renew driving licence', 'Perpanjang SIM'],
    items: [
      { text: ['Photocopy of ID card', 'Fotokopi KTP'], done: true },
      { text: ['Health certificate', 'Surat keterangan sehat'] },
      { text: ['Online psychology test', 'Tes psikologi online'] },
      { text: ['Old licence', 'SIM lama'] },
    ],
  },
  {
    id: 'sample-curtains',
    ageMs: 41 * DAY_MS,
    body: ['Bedroom window is 140 × 160 cm', 'Jendela kamar 140 × 160 cm'],
  },
  {
    id: 'sample-parking',
    ageMs: 2 * DAY_MS,
    isDeleted: true,
    body: ['Parked at B2, pillar F7', 'Parkir di B2, tiang F7'],
  },
  {
    id: 'sample-barbecue',
    ageMs: 7 * DAY_MS,
    isDeleted: true,
    title: ['Barbecue at Dimas’s', 'Bakar-bakar di rumah Dimas'],
    items: [
      { text: ['Charcoal', 'Arang'], done: true },
      { text: ['Corn', 'Jagung'], done: true },
      { text: ['Sweet soy sauce', 'Kecap manis'], done: true },
    ],
  },
];

export async function insertSampleNotes({
  transaction,
  now,
  selectText,
}: SampleContext): Promise<void> {
  for (const { id, ageMs, title, body, items = [], isPinned, isDeleted } of SAMPLE_NOTES) {
    const content = {
      title: title ? selectText(...title) : '',
      body: body ? selectText(...body) : '',
      isChecklist: items.length > 0,
      items: items.map(({ text, price, done = false }) =>
        createItem({ text: selectText(...text), price: price ? toMinorUnits(price) : null, done }),
      ),
    };
    await upsertNote(transaction, id, content, now - ageMs);
    await setNotePinned(transaction, id, Boolean(isPinned));
    await setNoteDeletedAt(transaction, id, isDeleted ? now - ageMs : null);
  }
}
