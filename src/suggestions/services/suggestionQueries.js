import { collection, orderBy, query, where } from 'firebase/firestore';

function createQuery(firestore, ...constraints) {
  return query(collection(firestore, 'suggestions'), ...constraints);
}

export function createAuthorQuery(firestore, uid) {
  return createQuery(firestore, where('userId', '==', uid), orderBy('createdAt', 'desc'));
}

export function createAuthorApprovalQuery(firestore, uid, reviewedAfterMs) {
  return createQuery(
    firestore,
    where('userId', '==', uid),
    where('status', '==', 'approved'),
    where('reviewedAt', '>', reviewedAfterMs),
  );
}

const CONSTRAINTS_BY_REVIEW_LIST = {
  pending: [where('status', '==', 'pending'), orderBy('createdAt')],
  approved: [where('status', '==', 'approved'), orderBy('reviewedAt', 'desc')],
  failed: [where('osmExport', '==', 'failed'), orderBy('reviewedAt', 'desc')],
};

export const REVIEW_LISTS = Object.keys(CONSTRAINTS_BY_REVIEW_LIST);

export function createReviewQuery(firestore, reviewList) {
  return createQuery(firestore, ...CONSTRAINTS_BY_REVIEW_LIST[reviewList]);
}

export function parseSuggestionSnapshot(snapshot) {
  return { id: snapshot.id, ...snapshot.data() };
}
