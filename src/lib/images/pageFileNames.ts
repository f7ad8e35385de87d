// A page image is `<studentId>_<imageId>.jpg`, so its owner is known without any record. The name
// of each derived file is the image's name with a suffix.

const OWNER_SEPARATOR = '_';

export function getImageFileName(studentId: string, imageId: string): string {
  return `${studentId}${OWNER_SEPARATOR}${imageId}.jpg`;
}

export function getThumbnailFileName(imageFileName: string): string {
  return `${imageFileName}.thumbnail.jpg`;
}

export function getLayoutFileName(imageFileName: string): string {
  return `${imageFileName}.layout.json`;
}

export function getPageFileNames(imageFileName: string): string[] {
  return [imageFileName, getThumbnailFileName(imageFileName), getLayoutFileName(imageFileName)];
}

/** Returns the id of the student whose page `fileName` belongs to. */
export function getFileOwnerId(fileName: string): string {
  return fileName.split(OWNER_SEPARATOR)[0];
}

export function isStudentFile(fileName: string, studentId: string): boolean {
  return fileName.startsWith(studentId + OWNER_SEPARATOR);
}
