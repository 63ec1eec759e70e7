import type {
  AttachmentOwnerType,
  ChatRole,
  ChatThread,
  NewsAudience,
  NotificationContent,
} from "@/lib/api/generated";

import type { Flag } from "./columns";

export interface AttachmentsTable {
  id: string;
  owner_type: AttachmentOwnerType;
  owner_id: string;
  file_name: string;
  content_type: string;
  byte_count: number;
  is_uploaded: Flag;
  created_at: string;
}

export interface ContactNotesTable {
  id: string;
  customer_id: string;
  text: string;
  promise_date: string | null;
  author_rep_id: string | null;
  created_at: string;
}

export interface NewsTable {
  id: string;
  title: string;
  body: string;
  audience: NewsAudience | null;
  /** JSON of `string[]`. */
  customer_ids: string | null;
  created_at: string;
}

export interface NotificationsTable {
  id: string;
  type: NotificationContent["type"];
  /** JSON of `NotificationContent`. */
  content: string;
  read_at: string | null;
  created_at: string;
}

export interface ChatMessagesTable {
  id: string;
  thread: ChatThread;
  role: ChatRole;
  text: string;
  created_at: string;
}
