import en from '../../strings/en/pages/termsOfUse.js';
import ko from '../../strings/ko/pages/termsOfUse.js';
import {LegalPage} from './LegalPage.jsx';

export default function Terms() {
  return (
    <LegalPage name="Terms" icon="file-document-outline" texts={{en, ko}} />
  );
}
