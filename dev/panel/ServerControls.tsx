import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import { useEffect, useState, type ReactElement } from 'react';

const MODEL_BEHAVIOURS: Record<string, object> = {
  replies: {},
  'replies after 3 s': { delay_seconds: 3 },
  'fails with 503': { outcome: 'unavailable' },
  'returns invalid output': { outcome: 'invalid' },
  stalls: { delay_seconds: 60 },
};

export function ServerControls(): ReactElement {
  const mailQuery = useQuery({
    queryKey: ['mail'],
    queryFn: async () => (await axios.get<{ recipient: string; subject: string }[]>('/stand-ins/mail')).data,
    refetchInterval: 2000,
    retry: false,
  });
  const [behaviourName, setBehaviourName] = useState('replies');
  useEffect(() => {
    if (mailQuery.isSuccess) void axios.put('/stand-ins/model-behaviour', MODEL_BEHAVIOURS[behaviourName]);
  }, [behaviourName, mailQuery.isSuccess]);

  if (mailQuery.isError) return <p>The API is not running; the terminal says why. The offline features still work.</p>;
  return (
    <>
      <h2>Language model</h2>
      <p>A stand-in with canned replies, unless MODEL_BASE_URL is set. The only error it corrects is “yo gusto”.</p>
      <label>
        The stand-in
        <select value={behaviourName} onChange={event => setBehaviourName(event.target.value)}>
          {Object.keys(MODEL_BEHAVIOURS).map(name => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      <h2>Mail sink</h2>
      <p>Sign in with any address, such as learner@example.com. Its code appears here.</p>
      {mailQuery.data?.slice(0, 4).map(({ recipient, subject }) => (
        <p key={subject}>
          <strong>{subject}</strong>
          <br />
          {recipient}
        </p>
      ))}
    </>
  );
}
