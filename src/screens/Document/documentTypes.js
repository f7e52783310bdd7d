import File from 'lucide-react-native/icons/file';
import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';

import { formatDate } from '../../utils/dates';
import { formatFileSize } from '../../utils/fileSize';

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

/** 'PDF · 48 KB · 3 Jan 2027' */
export function describeDocument({ mimeType, sizeBytes, uploadedAt }) {
  const { label } = getDocumentType(mimeType);
  return `${label} · ${formatFileSize(sizeBytes)} · ${formatDate(uploadedAt)}`;
}
