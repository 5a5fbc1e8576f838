import { useState } from 'react';

import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';

export function SignInScreen() {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleCodeSent(recipientEmail) {
    setEmail(recipientEmail);
    setIsCodeSent(true);
  }

  if (isCodeSent) return <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />;
  return <EmailStep defaultEmail={email} onCodeSent={handleCodeSent} />;
}
