import type {ReactElement} from 'react';
import {Button} from '@/components/Button';
import {Dialog, type MenuItem} from '@/components/Dialog';
import {Row} from '@/components/layout';
import type {Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {SlipPreview} from '../copy/SlipPreview';
import {nameOf} from './listed';

interface Props {
  slip: Slip;
  /** The first is the main one. */
  actions: readonly MenuItem[];
  onClose(): void;
}

/** A slip from the user's old software, which can be read and copied but not opened. */
export function OldSlipDialog({slip, actions, onClose}: Props): ReactElement {
  return (
    <Dialog title={nameOf(useWords(), slip)} onClose={onClose}>
      <SlipPreview slip={slip} />
      <Row wrap>
        {actions.map(({icon, label, onPress}, at) => (
          <Button
            key={label}
            kind={at === 0 ? 'solid' : 'outline'}
            icon={icon}
            title={label}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </Row>
    </Dialog>
  );
}
