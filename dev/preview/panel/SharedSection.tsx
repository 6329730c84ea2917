import type { ChangeEvent, ReactElement } from 'react';
import { useStore } from 'zustand';
import type { SharedItem } from '../../standIns/deviceState';
import { Section } from './controls';
import type { PhoneProps } from './phoneSections';

function printHtml(html: string): void {
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.srcdoc = html;
  frame.onload = () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  };
  document.body.append(frame);
}

function SharedItemRow({ item }: { item: SharedItem }): ReactElement {
  const { name, mimeType, content } = item;
  if (mimeType === null) {
    return (
      <details>
        <summary>{name}</summary>
        <pre>{content}</pre>
      </details>
    );
  }
  return (
    <div className="row">
      {name}
      {mimeType === 'application/pdf' ? (
        <button onClick={() => printHtml(content)}>Print or save</button>
      ) : (
        <a
          download={name}
          href={`data:${mimeType};charset=utf-8,${encodeURIComponent(content)}`}
        >
          Download
        </a>
      )}
    </div>
  );
}

export function SharedSection({ phone }: PhoneProps): ReactElement {
  const { sharedItems, clipboardText } = useStore(phone.device);

  async function choosePickedDocument(event: ChangeEvent<HTMLInputElement>) {
    const file = event.target.files?.[0];
    phone.device.setState({
      pickedDocument: file
        ? { name: file.name, text: await file.text() }
        : null,
    });
  }

  return (
    <Section title="Share sheet and documents">
      {sharedItems.length === 0 && <p>What the app shares is listed here.</p>}
      {sharedItems.map((item, index) => (
        <SharedItemRow key={index} item={item} />
      ))}
      <label className="field">
        Clipboard
        <textarea
          value={clipboardText}
          onChange={event =>
            phone.device.setState({ clipboardText: event.target.value })
          }
        />
      </label>
      <label className="field">
        File that the document picker returns
        <input type="file" onChange={choosePickedDocument} />
      </label>
    </Section>
  );
}
