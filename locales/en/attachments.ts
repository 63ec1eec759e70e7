export const attachments = {
  title: "Attachments",
  attach: "Attach",
  add: "Attach a photo or PDF",
  idPhoto: "ID photo",
  addIdPhoto: "Add an ID photo",
  unsent: "Files on this device only",
  remove: "Remove {{name}}",
  limits: "An image or a PDF, up to 10 MB",
  sources: { camera: "Take a photo", gallery: "Choose a photo", file: "Choose a file" },
  kilobytes: "{{size}} KB",
  megabytes: "{{size}} MB",
  openSettings: "Open settings",
  saveFailed: "The file was not attached",
  errors: {
    permission_denied:
      "Wafi is not allowed to use the camera. Allow it, choose a photo instead, or carry on without one.",
    unsupported_file_type:
      "This file is not an image or a PDF. Choose another, or carry on without it.",
    file_too_large:
      "This file is over 10 MB. For a photo, use “Choose a photo”, which makes it smaller. You can also carry on without it.",
    file_unreadable: "This file could not be read. Choose another, or carry on without it.",
    not_found: "Its record no longer exists.",
    forbidden: "Your account is not allowed to do this.",
    storage: "Free some space on this device and attach it again.",
  },
  status: { waiting: "Waiting to upload", incomplete: "Upload not finished" },
  refusals: {
    unsupported_file_type: "Not accepted: not an image or a PDF",
    payload_too_large: "Not accepted: too large",
    other: "Not accepted by the server",
  },
  open: {
    loading: "Opening…",
    offline: "Opening this file needs a connection.",
    missing: "The device that added this file has not uploaded it yet.",
    failed: "The file could not be opened. Try again.",
  },
  viewer: { zoomIn: "Zoom in", zoomOut: "Zoom out", failed: "This image cannot be shown here" },
  delete: {
    title: "Delete {{name}}?",
    message: "The file is deleted on every device. This cannot be undone.",
    done: "File deleted",
  },
};
