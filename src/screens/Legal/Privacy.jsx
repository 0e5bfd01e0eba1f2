import en from '../../strings/en/pages/privacy.js';
import ko from '../../strings/ko/pages/privacy.js';
import {LegalPage} from './LegalPage.jsx';

export default function Privacy() {
  return (
    <LegalPage name="Privacy" icon="shield-lock-outline" texts={{en, ko}} />
  );
}
