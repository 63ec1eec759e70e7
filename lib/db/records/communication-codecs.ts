import type { ChatMessage, ContactNote, News, Notification } from "@/lib/api/generated";

import type { NewRow, Row } from "../schema";
import { encodeInstant, encodeOptionalInstant } from "./columns";

export function encodeContactNote(note: ContactNote): NewRow<"contact_notes"> {
  return {
    id: note.id,
    customer_id: note.customerId,
    text: note.text,
    promise_date: note.promiseDate ?? null,
    author_rep_id: note.authorRepId ?? null,
    created_at: encodeInstant(note.createdAt),
  };
}

export function decodeContactNote(row: Row<"contact_notes">): ContactNote {
  return {
    id: row.id,
    customerId: row.customer_id,
    text: row.text,
    promiseDate: row.promise_date,
    authorRepId: row.author_rep_id,
    createdAt: row.created_at,
  };
}

export function encodeNews(news: News): NewRow<"news"> {
  return {
    id: news.id,
    title: news.title,
    body: news.body,
    audience: news.audience ?? null,
    customer_ids: news.customerIds ? JSON.stringify(news.customerIds) : null,
    created_at: encodeInstant(news.createdAt),
  };
}

export function decodeNews(row: Row<"news">): News {
  return {
    id: row.id,
    title: row.title,
    body: row.body,
    audience: row.audience,
    customerIds: row.customer_ids === null ? null : JSON.parse(row.customer_ids),
    createdAt: row.created_at,
  };
}

export function encodeNotification(notification: Notification): NewRow<"notifications"> {
  return {
    id: notification.id,
    content: JSON.stringify(notification.content),
    read_at: encodeOptionalInstant(notification.readAt),
    created_at: encodeInstant(notification.createdAt),
    type: notification.content.type,
  };
}

export function decodeNotification(row: Row<"notifications">): Notification {
  return {
    id: row.id,
    content: JSON.parse(row.content),
    readAt: row.read_at,
    createdAt: row.created_at,
  };
}

export function encodeChatMessage(message: ChatMessage): NewRow<"chat_messages"> {
  return {
    id: message.id,
    thread: message.thread,
    role: message.role,
    text: message.text,
    created_at: encodeInstant(message.createdAt),
  };
}

export function decodeChatMessage(row: Row<"chat_messages">): ChatMessage {
  return {
    id: row.id,
    thread: row.thread,
    role: row.role,
    text: row.text,
    createdAt: row.created_at,
  };
}
