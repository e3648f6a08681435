/** Characters that a file system or a file URI reserves. */
const RESERVED_PATTERN = /[\\/:*?"<>|%#^`[\]{}\p{Cc}]+/gu;
/** At four bytes each, leaves room for the suffix in a 255-byte name. */
const MAX_CHARACTER_COUNT = 50;

/** Formats as "Oak kitchen - Labels.pdf". */
export function formatFileName(
  projectName: string,
  documentName: string,
  extension: string,
): string {
  const characters = [
    ...projectName.replace(RESERVED_PATTERN, "_").replace(/^[.\s]+/, ""),
  ];
  const baseName = characters.slice(0, MAX_CHARACTER_COUNT).join("").trim();
  return `${baseName || "Project"} - ${documentName}.${extension}`;
}
