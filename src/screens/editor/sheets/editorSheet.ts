const SELECTION_SHEET_NAMES = ['clipActions', 'duplicate', 'trim', 'gain', 'copyToSong'] as const;

type SheetName =
  | (typeof SELECTION_SHEET_NAMES)[number]
  | 'songOptions'
  | 'renameSong'
  | 'recordSetup'
  | 'import'
  | 'merge'
  | 'songMixdown'
  | 'selectionMixdown';

/** The sheet, menu or dialog that the user opened. A `trackId` is the rename dialog of that track. */
export type EditorSheet = SheetName | { trackId: string };

export function getRenamedTrackId(sheet: EditorSheet | null): string | null {
  return sheet !== null && typeof sheet === 'object' ? sheet.trackId : null;
}

export function hasTextField(sheet: EditorSheet | null): boolean {
  return sheet === 'renameSong' || getRenamedTrackId(sheet) !== null;
}

export function needsSelection(sheet: EditorSheet | null): boolean {
  return SELECTION_SHEET_NAMES.some((name) => name === sheet);
}
