export type { DocumentSource, RecordSource } from "@/lib/documents/load-document";
export { DocumentActionBar } from "./document-action-bar";
export { DocumentPreview } from "./document-preview";
export { DocumentRow } from "./document-row";
export { useDocumentActions, type DocumentActions } from "./use-document-actions";
