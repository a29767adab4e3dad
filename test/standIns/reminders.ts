import type { Reminders } from "@/services/reminders";

/** A phone's notification centre, with `phone` open for a test to set and inspect. */
export function createReminderStandIn() {
  const listeners = new Set<() => void>();
  const phone = {
    grantsWhenAsked: true,
    permitted: false,
    timesAsked: 0,
    timesSettingsOpened: 0,
    pending: [] as number[],
    tap: () => listeners.forEach((listener) => listener()),
  };

  const reminders: Reminders = {
    isPermitted: async () => phone.permitted,
    async askPermission() {
      phone.timesAsked++;
      phone.permitted ||= phone.grantsWhenAsked;
      return phone.permitted;
    },
    async openPhoneSettings() {
      phone.timesSettingsOpened++;
    },
    async schedule(times) {
      phone.pending = times;
    },
    async cancelAll() {
      phone.pending = [];
    },
    async onTap(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  return { ...reminders, phone };
}
