import File from 'lucide-react-native/icons/file';
import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';

import { formatDate } from '../../utils/dates';

const PDF_TYPE = { viewer: 'pdf', label: 'PDF', icon: FileText };
const IMAGE_TYPE = { viewer: 'image', label: 'Image', icon: FileImage };
const UNSUPPORTED_TYPE = { viewer: null, label: 'File', icon: File };

const DOCUMENT_TYPES = {
  'application/pdf': PDF_TYPE,
  'image/gif': IMAGE_TYPE,
  'image/jpeg': IMAGE_TYPE,
  'image/png': IMAGE_TYPE,
  'image/webp': IMAGE_TYPE,
};

export function getDocumentType(mimeType) {
  return DOCUMENT_TYPES[mimeType] ?? UNSUPPORTED_TYPE;
}

function formatFileSize(sizeBytes) {
  const kilobytes = Math.ceil(sizeBytes / 1000);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1000).toFixed(1)} MB`;
}

/** 'PDF · 48 KB · 3 Jan 2027' */
export function describeDocument({ mimeType, sizeBytes, uploadedAt }) {
  const { label } = getDocumentType(mimeType);
  return `${label} · ${formatFileSize(sizeBytes)} · ${formatDate(uploadedAt)}`;
}
