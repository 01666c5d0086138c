import type { ServerPaymentService, ServerSubscriptionService } from '@stakewalk/domain';

function rejectCall(): Promise<never> {
  return Promise.reject(new Error('No provider is connected: isAvailable is false'));
}

export const unavailablePayments: ServerPaymentService = {
  isAvailable: false,
  openPayment: rejectCall,
  getPayment: rejectCall,
  cancelPayment: rejectCall,
  refundPayment: rejectCall,
  sendPayout: rejectCall,
  findTransfer: rejectCall,
  findPayoutAccount: rejectCall,
};

export const unavailableSubscriptions: ServerSubscriptionService = {
  isAvailable: false,
  getSubscription: rejectCall,
};
