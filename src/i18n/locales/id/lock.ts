import type * as en from '../en';

export const lock: typeof en.lock = {
  title: 'Kunci aplikasi',
  subtitle: 'Saat dibuka dan setelah ditinggal semenit',
  message: 'Dikunci agar datamu tetap pribadi',
  unlock: 'Buka kunci',
  continue: 'Lanjut',
  unlockPrompt: 'Buka kunci Bekal',
  enablePrompt: 'Aktifkan kunci aplikasi',
  disablePrompt: 'Matikan kunci aplikasi',
  usePasscode: 'Pakai kode sandi',
  failed: 'Gagal memastikan ini kamu. Coba lagi.',
  screenLockRequired: 'Pasang kunci layar dulu di pengaturan HP.',
  screenLockRemoved:
    'HP kamu tidak lagi memakai kunci layar, jadi Bekal tidak bisa memastikan ini kamu. Pasang kunci layar di pengaturan HP agar Bekal terlindungi lagi.',
};
