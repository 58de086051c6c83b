import type { Language } from '../../../domain/language';

export interface GuideSentence {
  text: string;
  language: Language;
  /** A `leadIn` is a template sentence that introduces the catalogue text after it. */
  kind: 'template' | 'leadIn' | 'catalogue' | 'modelWritten' | 'userWritten';
}

export interface GuideScript {
  /** The language of every sentence that does not quote the catalogue. */
  language: Language;
  sentences: GuideSentence[];
}
