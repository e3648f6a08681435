import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { DotGrid } from "@/components/DotGrid";
import { Footer } from "@/components/Footer";
import { ScrollContent } from "@/components/ScrollContent";
import { Text } from "@/components/Text";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { SawIllustration } from "@/features/projects/components/SawIllustration";
import { goBack } from "@/lib/navigation";
import {
  type SearchCallbacks,
  useLayoutSearch,
} from "../hooks/useLayoutSearch";
import { BestLayoutCard } from "./BestLayoutCard";
import { ProgressSummary } from "./ProgressSummary";

function FirstLayoutPlaceholder() {
  return (
    <Card>
      <View className="items-center py-14">
        <DotGrid />
        <View>
          <SawIllustration />
        </View>
      </View>
      <Text tone="secondary" className="px-4 py-3.5 text-center">
        The first layout appears here in a moment.
      </Text>
    </Card>
  );
}

/** Searches for layouts while mounted. */
export function SearchProgress({
  details,
  ...callbacks
}: SearchCallbacks & { details: ProjectDetails }) {
  const { progress, isFinishing, finishSearch } = useLayoutSearch(
    details,
    callbacks,
  );
  const bestLayout = progress?.bestLayout;
  return (
    <>
      <ScrollContent>
        <ProgressSummary progress={progress} isFinishing={isFinishing} />
        {bestLayout && bestLayout.sheets.length > 0 ? (
          <BestLayoutCard details={details} layout={bestLayout} />
        ) : (
          <FirstLayoutPlaceholder />
        )}
      </ScrollContent>
      <Footer>
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Cancel"
            variant="secondary"
            className="grow"
            onPress={goBack}
          />
          <Button
            label="Use best so far"
            icon={CheckIcon}
            className="grow-[2]"
            disabled={!bestLayout}
            isLoading={isFinishing}
            onPress={finishSearch}
          />
        </View>
      </Footer>
    </>
  );
}
