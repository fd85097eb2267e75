import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { FREE_ENTITLEMENT, type Entitlement } from '../domain/access';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: FREE_ENTITLEMENT,
  reducers: {
    setEntitlement: (_entitlement, action: PayloadAction<Entitlement>) => action.payload,
  },
});

export const { setEntitlement } = entitlementSlice.actions;
