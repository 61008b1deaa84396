import referenceContent from '../../../assets/reference/entries.json';

export const REFERENCE_CONTENT_VERSION: number = referenceContent.contentVersion;
