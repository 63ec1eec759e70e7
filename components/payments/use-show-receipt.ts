import { useNavigation } from "@react-navigation/native";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

/** Returns a function that confirms a saved payment with a haptic and its receipt. */
export function useShowReceipt(): (receiptId: string) => void {
  const navigation = useNavigation();
  return (receiptId) => {
    void notificationAsync(NotificationFeedbackType.Success);
    navigation.navigate("Receipt", { receiptId });
  };
}
