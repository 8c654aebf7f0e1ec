import { useDispatch, useSelector } from 'react-redux';
import type { AppDispatch } from '../store/appStore';
import type { RootState } from '../store/slices';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
