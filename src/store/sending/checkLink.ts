import {toLink} from '@/domain/api/firm';
import {Refusal} from '@/domain/problem';
import {
  isForOtherBooks,
  linkAsReported,
  linkedTo,
  unlinked,
} from '@/domain/sending/link';
import {firmChanged} from '../firmSlice';
import {profileRead} from '../sessionSlice';
import {selectBooks, type Thunk} from '../state';
import {refusalIn, type Round} from './round';

/** Learns whether the firm still has this client, and presents a code that waits. */
export const checkLink =
  ({api, commit}: Round): Thunk =>
  async (dispatch, getState) => {
    const profile = await api.profile();
    dispatch(profileRead(profile));
    if (isForOtherBooks(profile, selectBooks(getState()).business)) {
      throw new Refusal('api.otherBooks');
    }
    const {business, accounts, firmLink} = await commit(books =>
      linkAsReported(books, profile),
    );
    const code = firmLink.pendingCode;
    if (!code) {
      return;
    }
    try {
      const firm = await api.link(toLink(code, business, accounts));
      await commit(books => linkedTo(books, firm));
      dispatch(
        profileRead({
          ...profile,
          businessId: business.id,
          firmId: firm.id,
          firmName: firm.name,
        }),
      );
    } catch (error) {
      const linkProblem = refusalIn(error);
      await commit(books =>
        books.firmLink.pendingCode === code ? unlinked(books) : {},
      );
      dispatch(firmChanged({linkProblem}));
    }
  };
