import { useState } from "react";
import { View } from "react-native";
import { TextField } from "@/components/fields/TextField";
import { ValueSheet } from "@/components/fields/ValueSheet";
import { Pill } from "@/components/Pill";
import { Row } from "@/components/Row";
import { currencySymbolSchema } from "@/core/model/settings";
import { useSettingsStore } from "@/lib/settingsStore";
import { saveSettings } from "../saveSettings";

const COMMON_SYMBOLS = ["€", "$", "£", "¥", "₹", "₽", "₴", "zł", "kr", "CHF"];

export function CurrencyRow() {
  const currencySymbol = useSettingsStore(
    (settings) => settings.currencySymbol,
  );
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = () => setIsEditing(false);
  const saveSymbol = (symbol: string) =>
    saveSettings({ currencySymbol: symbol }, { onSuccess: closeSheet });

  return (
    <>
      <Row
        label="Currency symbol"
        value={currencySymbol}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <ValueSheet
          title="Choose a currency"
          subtitle="Prices keep their amounts"
          schema={currencySymbolSchema}
          initialValue={currencySymbol}
          onSave={saveSymbol}
          onClose={closeSheet}
          renderField={({ value, error, onChange, onDone }) => (
            <>
              <View
                role="radiogroup"
                aria-label="Common symbols"
                className="flex-row flex-wrap gap-1.5"
              >
                {COMMON_SYMBOLS.map((symbol) => (
                  <Pill
                    key={symbol}
                    role="radio"
                    label={symbol}
                    aria-checked={symbol === value}
                    isActive={symbol === value}
                    className="min-w-[17%] grow"
                    onPress={() => saveSymbol(symbol)}
                  />
                ))}
              </View>
              <TextField
                label="Symbol"
                suffix="Or type your own"
                value={value}
                error={error}
                selectTextOnFocus
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="done"
                onChangeText={onChange}
                onSubmitEditing={onDone}
              />
            </>
          )}
        />
      )}
    </>
  );
}
