import type {BatchDetail} from '@/domain/api/batch';
import type {Chart} from '@/domain/chart/account';
import type {Template} from '@/domain/guided/template';
import {reviewedSlips, type ReviewedSlip} from '@/domain/review/batchReview';
import type {Resend} from '@/domain/review/resend';
import type {FirmApi} from '@/services/firmApi/firmApi';

/** All that the batch screen shows. */
export interface Review {
  batch: BatchDetail;
  returns: Resend['returns'];
  slips: ReviewedSlip[];
  /** Of these slips and their earlier copies. An account in both has its present name. */
  chart: Chart;
  templates: Template[];
}

export async function loadReview(api: FirmApi, id: string): Promise<Review> {
  const [batch, resend, templates] = await Promise.all([
    api.batch(id),
    api.resend(id),
    api.templates(),
  ]);
  return {
    batch,
    returns: resend.returns,
    slips: reviewedSlips(batch, resend, templates),
    chart: {
      accounts: [...resend.accounts, ...batch.accounts],
      subAccounts: [...resend.subAccounts, ...batch.subAccounts],
    },
    templates,
  };
}
