import { createSlice } from '@reduxjs/toolkit';

export const catalogueSlice = createSlice({
  name: 'catalogue',
  initialState: { regions: [], isLoading: false, failure: null },
  reducers: {
    catalogueChanged(state, { payload }) {
      state.regions = payload;
    },
    catalogueRequested(state) {
      state.isLoading = true;
    },
    catalogueSettled(state, { payload }) {
      state.isLoading = false;
      state.failure = payload.failure;
    },
  },
});

export const { catalogueChanged, catalogueRequested, catalogueSettled } = catalogueSlice.actions;

export const selectPublishedRegions = state => state.catalogue.regions;
export const selectIsCatalogueLoading = state => state.catalogue.isLoading;
export const selectCatalogueFailure = state => state.catalogue.failure;
