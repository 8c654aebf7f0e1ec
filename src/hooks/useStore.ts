import { useDispatch, useSelector } from 'react-redux';
import type { StoreDispatch } from '../store/appStore';
import type { StoreState } from '../store/slices';

export const useStoreDispatch = useDispatch.withTypes<StoreDispatch>();
export const useStoreValue = useSelector.withTypes<StoreState>();
