import type { Phone } from '../support/phone';

interface SavedText {
  text: string;
  writer: Phone;
  /** The ids of the rows whose deletion removes the text: its entry, parent and file. */
  containerIds: string[];
}

/** Records what users saved, replaced and deleted, independently of the sync engine. */
export class TextLedger {
  private readonly savedTexts: SavedText[] = [];
  private readonly replacedTexts = new Set<string>();
  private deletions: { rowId: string; phone: Phone }[] = [];
  private textCount = 0;

  createText() {
    this.textCount += 1;
    return `<text ${this.textCount}>`;
  }

  recordSave(saved: SavedText, replacedText?: string) {
    this.savedTexts.push(saved);
    if (replacedText !== undefined) {
      this.replacedTexts.add(replacedText);
    }
  }

  recordDeletion(phone: Phone, rowId: string) {
    this.deletions.push({ rowId, phone });
  }

  getLastDeletedId(phone: Phone) {
    return this.listDeletedIds(phone).pop();
  }

  recordUndo(phone: Phone, rowId: string) {
    this.deletions = this.deletions.filter(
      deletion => deletion.phone !== phone || deletion.rowId !== rowId,
    );
  }

  listDeletedIds(phone: Phone) {
    return this.deletions
      .filter(deletion => deletion.phone === phone)
      .map(deletion => deletion.rowId);
  }

  /**
   * The texts that must be in a file or in Recovered text. Another phone's
   * deletion excuses only a text that had reached the server.
   */
  listRequiredTexts(serverResponses: string) {
    return this.savedTexts
      .filter(({ text }) => !this.replacedTexts.has(text))
      .filter(
        ({ text, writer, containerIds }) =>
          !this.deletions.some(
            ({ rowId, phone }) =>
              containerIds.includes(rowId) &&
              (phone === writer || serverResponses.includes(text)),
          ),
      )
      .map(({ text }) => text);
  }
}
