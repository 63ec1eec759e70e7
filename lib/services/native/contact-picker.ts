import { Contact, getPermissionsAsync, requestPermissionsAsync } from "expo-contacts";
import { createFailure, createSuccess } from "@/lib/ledger/result";
import type { ContactPicker } from "../communication";
import { ensurePermission } from "./permissions";

export const nativeContactPicker: ContactPicker = {
  async pick() {
    // The picker returns only an id; reading the contact's fields needs the permission.
    const permission = await ensurePermission({ getPermissionsAsync, requestPermissionsAsync });
    if (!permission.ok) return permission;
    const contact = await Contact.presentPicker();
    if (!contact) return createFailure({ code: "canceled" });
    const [name, phones] = await Promise.all([contact.getFullName(), contact.getPhones()]);
    return createSuccess({ name, phones: phones.flatMap((phone) => phone.number ?? []) });
  },
};
