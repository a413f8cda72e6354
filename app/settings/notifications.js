export { ReminderSettingsScreen as default } from "../../src/components/reminders/ReminderSettingsScreen";
