import { lastShare, useObservableState } from '../browser/previewState';

/** Shows what a phone's share sheet would have received. */
export function ShareNotice() {
  const { share } = useObservableState(lastShare);
  if (!share) {
    return null;
  }
  return (
    <section className="share-notice" role="status">
      <h2>Shared: {share.title}</h2>
      {share.message && <p>{share.message}</p>}
      {share.fileNames.map((fileName) => (
        <p key={fileName}>Downloaded {fileName}</p>
      ))}
      <button onClick={() => lastShare.update({ share: null })}>Dismiss</button>
    </section>
  );
}
