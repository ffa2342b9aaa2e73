const JPEG_BASE64 =
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAIAAgDASIAAhEBAxEB/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/xAAUAQEAAAAAAAAAAAAAAAAAAAAA/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AAA//2Q==';

/** Files for `FakeMediaPicker` that the real server accepts. */
export const PHOTO = { fileName: 'ont.jpg', mime: 'image/jpeg', bytes: Buffer.from(JPEG_BASE64, 'base64') };
export const DOCUMENT = {
  fileName: 'permit.pdf',
  mime: 'application/pdf',
  bytes: Buffer.from('%PDF-1.7\n%%EOF'),
};

/** The phone queues it, and the server refuses it by content. */
export const MISLABELLED_DOCUMENT = { ...DOCUMENT, bytes: Buffer.from('<html>Not a PDF</html>') };
