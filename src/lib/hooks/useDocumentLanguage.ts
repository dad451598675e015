/** Only a browser has a document: see the `.web` file. */
export function useDocumentLanguage(): void {}
