import { enterText, pickDateTime, pressButton, pressPrimaryAction, selectTab } from './renderApp';

/** Opens a new reminder from the tab bar and enters its title. */
export async function startReminder(title) {
  await selectTab('Reminders');
  await pressPrimaryAction('Add reminder');
  await enterText('Remind me to', title);
}

export async function pickReminderTime(localTime) {
  await pressButton(/^Time,/);
  await pickDateTime(new Date(localTime));
}

export async function addReminder(title, localTime) {
  await startReminder(title);
  await pickReminderTime(localTime);
  await pressButton('Save reminder');
}
